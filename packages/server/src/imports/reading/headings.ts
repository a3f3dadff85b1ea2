import { fold } from '@mbi/domain';
import type { ImportField } from '@mbi/domain/src/imports';

/** "Location" is a branch, unless another column names the branch: then it is a zone. */
export type Meaning = ImportField | 'location';

/** Where a file has several headings of one meaning, the one listed first wins. */
const USUAL_HEADINGS: Record<Meaning, string> = {
  name: `name, item name, product name, title, product title, article name, material name,
    product service name, product service,
    artikelname, produktname, artikelbezeichnung, bezeichnung, nom, nom du produit, designation,
    libelle, nombre, nombre del producto, nome, nome prodotto, naam, productnaam, nazwa, namn, navn,
    item, product, article, artikel, produkt, produit, producto, articulo, prodotto, articolo,
    produto, item description, product description, description, beschreibung, descripcion,
    descrizione, descricao, omschrijving`,
  sku: `sku, variant sku, item sku, product sku, sku code, product code, item code, stock code,
    item number, item no, part number, part no, article number, internal reference, artikelnummer,
    artikelnr, art nr, reference, ref, referencia, code article, codice articolo, varenummer,
    asset tag, code, codigo, codice`,
  barcode: `barcode, variant barcode, barcodes, barcode number, ean, ean13, ean code, upc, upca,
    upc code, gtin, gtin13, upc ean, ean upc, gtin upc ean or isbn, strichcode, code barres,
    code barre, codigo de barras, codice a barre, streepjescode, kod kreskowy, streckkod`,
  unit: `unit, unit of measure, uom, usage unit, einheit, mengeneinheit, unite, unidad, unita,
    unidade, eenheid, jednostka, enhet`,
  branch: `branch, branch name, warehouse, warehouse name, store, store name, shop, site, depot,
    outlet, facility, filiale, standort, lager, magasin, entrepot, succursale, almacen, tienda,
    sucursal, magazzino, negozio, armazem, loja, magazijn, vestiging, magazyn`,
  location: 'location, location name, lagerort, ubicacion, ubicazione, localizacao, locatie',
  zone: `zone, zone name, bin location, bin, bin name, storage location, area, section, lagerplatz,
    bereich, emplacement, zona, strefa`,
  aisle: 'aisle, gang, allee, pasillo, corsia, corredor, gangpad',
  shelf: 'shelf, fach, regal, etagere, estante, scaffale, ripiano, prateleira, schap, polka, hylla',
  quantity: `quantity, qty, physical qoh, variant inventory qty, inventory quantity, on hand,
    on hand current, quantity on hand, qty on hand, stock on hand, stock, stock quantity, stock qty,
    stock level, current stock, in stock, quantity in stock, qoh, ob qoh, count, counted, inventory,
    menge, bestand, lagerbestand, anzahl, stuckzahl, quantite, qte, cantidad, existencias, quantita,
    giacenza, quantidade, estoque, aantal, voorraad, ilosc, antal, available, units`,
  handle: 'handle, url handle',
  option: 'option1 value, option2 value, option3 value, variation name',
};

/** A heading without case, accents, spaces or punctuation. "In stock?" keeps its question. */
export const headingKeyOf = (heading: string): string =>
  fold(heading).replace(/[^\p{L}\p{N}?]/gu, '');

interface Recognition {
  meaning: Meaning;
  rank: number;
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
  const remarked = RECOGNITIONS.get(headingKeyOf(heading.split(/[([]/, 1)[0] ?? ''));
  return remarked && { ...remarked, rank: remarked.rank + RECOGNITIONS.size };
}
