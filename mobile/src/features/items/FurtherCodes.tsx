import { DEFAULT_UNIT, MAX_OTHER_BARCODES } from '@mbi/domain';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FormField, Group, IconButton, Row } from '@/components';

import { PACK_SIZE_QUESTION } from '../scan/packSize';
import { ScanBarcodeButton } from '../scan/ScanBarcodeButton';
import { sentenceOf } from '../scan/useScanFeedback';
import { isCaseCode, type ItemForm } from './itemForm';
import { type ItemCodes, NO_MORE_CODES } from './useItemCodes';

interface Props {
  form: ItemForm;
  codes: ItemCodes;
}

const PURPOSE = `Up to ${MAX_OTHER_BARCODES}, for cases, multipacks or other barcodes. One scan counts as the whole pack.`;

export function FurtherCodes({ form, codes }: Props): ReactNode {
  const isFull = codes.rows.length >= MAX_OTHER_BARCODES;
  return (
    <Group header="Further codes" footer={isFull ? sentenceOf(NO_MORE_CODES) : PURPOSE}>
      {codes.rows.map(({ id }, index) => (
        <FurtherCode key={id} form={form} codes={codes} index={index} />
      ))}
      {!isFull && (
        <Row
          icon="plus"
          title="Add a code"
          onPress={codes.addEmptyRow}
          trailing={<ScanBarcodeButton label="Scan a further code" onScanned={codes.put} />}
        />
      )}
    </Group>
  );
}

/** A saved code is one line until it is tapped, or has a fault. */
function FurtherCode({ form, codes, index }: Props & { index: number }): ReactNode {
  const { control } = form;
  const name = `otherBarcodes.${index}` as const;
  const [{ barcode, units }, unit] = useWatch({ control, name: [name, 'unit'] });
  const hasError = Boolean(useFormState({ control, name }).errors.otherBarcodes?.[index]);
  const [isOpen, setOpen] = useState(units === '');
  const [wasTapped, setTapped] = useState(false);
  if ((hasError || wasTapped) && !isOpen) setOpen(true);

  const remove = (
    <IconButton
      icon="close"
      label={`Remove ${barcode || 'this code'}`}
      onPress={() => codes.removeRow(index)}
    />
  );
  if (!isOpen) {
    return (
      <Row
        title={barcode}
        quantity={Number(units)}
        unit={unit || DEFAULT_UNIT}
        onPress={() => setTapped(true)}
        trailing={remove}
      />
    );
  }
  return (
    <>
      <FormField
        control={control}
        name={`${name}.barcode`}
        label="Further code"
        inputMode="numeric"
        autoComplete="off"
        selectTextOnFocus
        trailing={remove}
        {...codes.focusProps(`${name}.barcode`)}
      />
      <FormField
        control={control}
        name={`${name}.units`}
        label={PACK_SIZE_QUESTION}
        placeholder={isCaseCode(barcode) ? undefined : '1'}
        inputMode="numeric"
        autoComplete="off"
        autoFocus={wasTapped}
        selectTextOnFocus
      />
    </>
  );
}
