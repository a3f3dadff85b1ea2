import { IMPORT_ENCODINGS, type ImportEncoding } from '@mbi/domain/src/imports';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

import { quote } from './cells';
import { unreadable } from './refusals';

const CERTAIN = ['ascii', 'utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'];
const WESTERN = 'windows-1252';
/** Mac and DOS files are rare, and are mistaken for others, so they are only read when chosen. */
const CANDIDATES = Object.keys(IMPORT_ENCODINGS).filter(name => !/^(macintosh|cp8)/.test(name));
/** A few Western accents often fit a neighbouring alphabet slightly better. */
const CLEAR_LEAD = 1.5;
/** What other alphabets become in Western letters: Чай reads as ×àé, and Mąka as M¹ka. */
const GARBLED_WORD = /[À-ÿ]{3}|[A-Za-z][‚ƒ„†‡ˆ‰ŠŽŸ¹³¾¿][a-z]/;

/** A few words give statistics too little to go on, so these must not occur in them either. */
const UNUSUAL_IN_THE_WEST = [
  /[ðþýÿšžÐÞÝŸŠŽÌÒÙƒˆ˜¨¯¸¤¦¬¶†‡‰‹›‚¹]/,
  /(?<![A-Za-z])[^\p{ASCII}]{2}(?![A-Za-z])/u,
  /[Èù][a-z]|Œ[^uiUI]|[ª¼¾³™…”][a-z]|[A-Za-z][¼¾]/,
];
const FEW_CHARACTERS = 20;
const SAMPLE_BYTES = 64 * 1024;

interface Decoded {
  text: string;
  /** What the user should check. */
  notice?: string;
  /** Why the user must choose the encoding. */
  doubt?: string;
}

/** The first word that depends on the encoding. */
function sampleOf(text: string): string {
  const at = text.search(/[^\p{ASCII}]/u);
  const around = text.slice(Math.max(0, at - 20), at + 20);
  return quote(/\p{L}*[^\p{ASCII}][\p{L}\p{M}]*/u.exec(around)?.[0] ?? '');
}

function looksWestern(text: string): boolean {
  if (GARBLED_WORD.test(text)) return false;
  const isEnough = text.replace(/\p{ASCII}+/gu, '').length > FEW_CHARACTERS;
  return isEnough || !UNUSUAL_IN_THE_WEST.some(pattern => pattern.test(text));
}

/** A piece from just before the first byte that depends on the encoding. UTF-16 stays aligned. */
function tellingPartOf(bytes: Buffer): Buffer {
  const first = bytes.toString('latin1').search(/[^\p{ASCII}]/u);
  const start = Math.max(0, 2 * Math.floor(first / 2) - SAMPLE_BYTES / 4);
  return bytes.subarray(start, start + SAMPLE_BYTES);
}

/** Only Unicode can be told for certain. Any other guess is shown, and a weak one is not used. */
export function decode(bytes: Buffer, chosen?: ImportEncoding): Decoded {
  if (chosen) return { text: iconv.decode(bytes, chosen) };
  const guesses = chardet.detectAll(tellingPartOf(bytes), {
    includeEncodings: [...CERTAIN, ...CANDIDATES],
    ignoreThreshold: true,
  });
  const [best] = guesses;
  if (!best?.encoding) {
    throw unreadable(
      'This is neither an XLSX workbook nor plain text: it has control characters. Save it as XLSX or as CSV in UTF-8.',
    );
  }
  // The decoder drops a byte-order mark without being told of it.
  const text = iconv.decode(bytes, best.encoding.replace(/-sig$/i, ''));
  if (/^(ascii|utf)/i.test(best.encoding)) return { text };

  const western = iconv.decode(bytes, WESTERN);
  const fit = guesses.find(guess => guess.encoding?.toLowerCase() === WESTERN)?.confidence ?? 0;
  const isLikely = text === western || best.confidence < fit * CLEAR_LEAD;
  if (isLikely && looksWestern(western)) {
    return {
      text: western,
      notice: `The file was read as ${IMPORT_ENCODINGS[WESTERN]}. If ${sampleOf(western)} is wrong, choose its encoding.`,
    };
  }
  return {
    text,
    doubt: `The file is not in UTF-8, and its encoding is uncertain: as ${best.encoding}, it has ${sampleOf(text)}. Choose its encoding, or save it as XLSX or as CSV in UTF-8.`,
  };
}
