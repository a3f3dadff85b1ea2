import { fold } from '@mbi/domain';
import type { ImportField } from '@mbi/domain/src/imports';

/**
 * "Location" is a branch or a zone, as the rest of the file suggests. "Sold" and "Received" are the
 * quantity of such an import, and "Time" goes with a date.
 */
export type Meaning = ImportField | 'location' | 'sold' | 'received' | 'time';

/** Where a file has several headings of one meaning, the one listed first wins. */
const USUAL_HEADINGS: Record<Meaning, string> = {
  name: `lineitem name, name, item name, product name, title, product title, article name, material name,
    product service name, product service,
    artikelname, produktname, artikelbezeichnung, bezeichnung, nom, nom du produit, designation,
    libelle, nombre, nombre del producto, nome, nome prodotto, naam, productnaam, nazwa, namn, navn,
    item, product, article, artikel, produkt, produit, producto, articulo, prodotto, articolo,
    produto, item description, product description, description, beschreibung, descripcion,
    descrizione, descricao, omschrijving`,
  sku: `sku, variant sku, item sku, product sku, lineitem sku, product variant sku, sku code, product code, item code, stock code,
    item number, item no, part number, part no, article number, internal reference, artikelnummer,
    artikelnr, art nr, reference, ref, referencia, code article, codice articolo, varenummer,
    asset tag, code, codigo, codice`,
  barcode: `barcode, variant barcode, barcodes, barcode number, ean, ean13, ean code, upc, upca,
    upc code, gtin, gtin13, upc ean, ean upc, gtin upc ean or isbn, isbn, isbn13, strichcode, code barres,
    code barre, codigo de barras, codice a barre, streepjescode, kod kreskowy, streckkod`,
  unit: `unit, unit of measure, uom, usage unit, einheit, mengeneinheit, unite, unidad, unita,
    unidade, eenheid, jednostka, enhet`,
  branch: `branch, branch name, warehouse, warehouse name, store, store name, shop, site, depot,
    outlet, pos location name, facility, filiale, standort, lager, magasin, entrepot, succursale, almacen, tienda,
    sucursal, magazzino, negozio, armazem, loja, magazijn, vestiging, magazyn`,
  location: 'location, location name, lagerort, ubicacion, ubicazione, localizacao, locatie',
  zone: `zone, zone name, bin location, bin, bin name, storage location, area, section, lagerplatz,
    bereich, emplacement, zona, strefa`,
  aisle: 'aisle, gang, allee, pasillo, corsia, corredor, gangpad',
  shelf: 'shelf, fach, regal, etagere, estante, scaffale, ripiano, prateleira, schap, polka, hylla',
  quantity: `quantity, qty, lineitem quantity, physical qoh, variant inventory qty, inventory quantity, on hand,
    on hand current, quantity on hand, qty on hand, stock on hand, stock, stock quantity, stock qty,
    stock level, current stock, in stock, quantity in stock, qty in stock, qoh, ob qoh, count, counted,
    counted qty, counted quantity, qty counted, quantity counted, physical count, inventory,
    balance qty, balance quantity, closing stock, closing balance, closing qty, current quantity, en inventario, existencia,
    en stock, auf lager, in magazzino, em estoque, op voorraad,
    menge, bestand, lagerbestand, anzahl, stuckzahl, quantite, qte, cantidad, existencias, quantita,
    giacenza, quantidade, estoque, aantal, voorraad, ilosc, antal, available, available qty,
    available quantity, qty available, quantity available, available not editable, balance, units`,
  sold: `net quantity, net items sold, quantity sold, qty sold, sold qty, sold quantity, units sold,
    items sold, sold, verkauft, vendu, vendido, vendidos, articulos vendidos, venduti, verkocht`,
  received: `quantity received, qty received, received qty, received quantity, received,
    delivered, quantity delivered, qty delivered, geliefert, recu, recibido, ricevuto, ontvangen`,
  minimum: `minimum, min, minimum stock, min stock, minimum quantity, min qty, reorder point,
    reorder level, low stock, low stock amount, stock alert count, mindestbestand, stock minimum,
    stock minimo, existencias bajas, scorta minima, estoque minimo, minimumvoorraad`,
  date: `date, date time, sale date, sales date, date of sale, sold at, transaction date, receipt date,
    invoice date, delivery date, received date, date received, order date, created at, timestamp,
    day, datum, fecha, data, dato`,
  time: 'time, sale time, transaction time, uhrzeit, zeit, heure, hora, ora, tijd',
  caseBarcode: `other barcodes, further barcodes, case barcode, carton barcode, outer barcode,
    pack barcode, case gtin, gtin14, itf14`,
  caseUnits: `units per scan, case units, units per case, case quantity, case qty, case size,
    pack size, units per carton, carton qty`,
  handle: 'handle, url handle',
  option: `option1 value, option2 value, option3 value, variant option one value,
    variant option two value, variant option three value, opcion 1 valor, opcion 2 valor,
    opcion 3 valor, variation name, price point name, variant title, variant`,
};

/** A heading without case, accents, spaces or punctuation. "In stock?" keeps its question. */
export const headingKeyOf = (heading: string): string =>
  fold(heading).replace(/[^\p{L}\p{N}?]/gu, '');

interface Recognition {
  meaning: Meaning;
  rank: number;
  /** What follows in brackets. */
  remark?: string;
}

const RECOGNITIONS = new Map<string, Recognition>(
  Object.entries(USUAL_HEADINGS).flatMap(([meaning, headings]) =>
    headings
      .split(',')
      .map((heading, rank) => [headingKeyOf(heading), { meaning: meaning as Meaning, rank }]),
  ),
);

/** A remark in brackets, as in "Quantity (pcs)", is allowed, but the plain heading wins. */
export function recognise(heading: string): Recognition | undefined {
  const plain = RECOGNITIONS.get(headingKeyOf(heading));
  if (plain) return plain;
  const [, start = '', remark] = /^(.*?)[([](.*?)[)\]]?$/.exec(heading) ?? [];
  const remarked = RECOGNITIONS.get(headingKeyOf(start));
  return remarked && { ...remarked, remark, rank: remarked.rank + RECOGNITIONS.size };
}

const TOTAL =
  /^((grand|sub)?totals?|totale|totaal|sum|summe|gesamt(summe)?|zwischensumme|totalgeneral|razem)$/;

export const isTotal = (text: string): boolean => TOTAL.test(headingKeyOf(text));

export const hasTotalWord = (text: string): boolean => text.split(' ').some(isTotal);

const anyOf = (words: string): RegExp => new RegExp(`\\b(${words.split(/\s+/).join('|')})s?\\b`);
const wordsOf = (heading: string): string =>
  fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/_/g, ' ');

const NOT_STOCK = anyOf(`price cost value amount sale profit margin discount tax vat fee msrp rrp
  preis precio prix prezzo preco prijs coste costo impuesto mwst tva iva weight gram gewicht peso
  poids length width height size volume day week month year date time id no nr number num code
  serial lot batch position line row invoice order receipt phone zip postcode category brand
  published active enabled visible global default track taxable meta download limit restock optimal
  optimo maximum max composite component componente included incoming committed unavailable policy
  tracker management status parent rating point attribute option variant`);

/** Whether a column of numbers under this heading could be units of stock. */
export const mayBeStock = (heading: string): boolean =>
  !/[?%#$€£]/.test(heading) && !NOT_STOCK.test(wordsOf(heading));

/** "In stock" is what a shelf holds, where "Qty" may as well be what was sold. */
export const namesStock = (heading: string): boolean =>
  /stock|on hand|qoh|invent|balance|available|bestand|lager|existencia|giacenza|estoque|voorraad/.test(
    wordsOf(heading),
  );

export const namesPacks = (heading: string): boolean =>
  /[([](pack|case|carton|box|dozen|pallet)(e?s)?[)\]]/i.test(heading);

const UNIT =
  /^((pc|piece|unit|item|ud|pack|case|carton)s?|box(es)?|ea|each|stk?|stuck|pz|kg|g|l|m|total|)$/;

/** The shop that a till's export names: `In stock [X]`, `inventory_X` or `Current Quantity X`. */
export function shopOf(heading: string): string | undefined {
  const found = recognise(heading);
  if (found) {
    const { meaning, remark = '' } = found;
    const isShop = meaning === 'quantity' && heading.endsWith(']');
    return isShop && !UNIT.test(headingKeyOf(remark)) ? remark.trim() : undefined;
  }
  const outlet = /^inventory_(.+)/i.exec(heading)?.[1];
  if (!outlet) return /^current quantity (.+)/i.exec(heading)?.[1];
  // Other programs have inventory_item_id and inventory_policy, in small letters throughout.
  const isField =
    !/\p{Lu}/u.test(outlet) &&
    (!mayBeStock(outlet) || /qty|count|level|type|location/.test(outlet));
  return isField ? undefined : outlet.replace(/_/g, ' ');
}

/** What a heading means apart from a shop's name, if it has that name: "Qty" in "Qty Depot". */
export function meaningBeside(heading: string, shop: string): Meaning | undefined {
  const [key, name] = [headingKeyOf(heading), headingKeyOf(shop)];
  if (!name) return undefined;
  if (key === name) return 'quantity';
  if (key.endsWith(name)) return recognise(key.slice(0, -name.length))?.meaning;
  return key.startsWith(name) ? recognise(key.slice(name.length))?.meaning : undefined;
}
