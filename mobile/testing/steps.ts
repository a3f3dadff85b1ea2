// The steps that many journeys share. When a screen changes, they change here once.
import { fill, openTab, save, seeRow, tap } from './screen';

export const ZONE_A = 'A › Aisle 3 › Shelf 2';

/** A second tap returns a tab to its first screen. */
export async function openTabHome(name: string) {
  await openTab(name);
  await openTab(name);
}

export async function openItem(name: string) {
  await openTabHome('Items');
  await tap(name);
}

export async function openZone(branch: string, zone: string) {
  await openTabHome('Branches');
  await tap(branch, zone);
}

/** From Item detail. */
export async function adjust(reason: string, quantity: number | string) {
  await tap('Adjust', reason);
  await fill({ Quantity: quantity });
  await save();
}

/** From Item detail, up to the tap on Save. With no `zone`, the only other one is preset. */
export async function fillTransfer(quantity: number, zone?: string) {
  await tap('Transfer');
  await fill({ Quantity: quantity });
  if (zone) await tap('Choose a zone', zone);
}

/** On Item detail. */
export const seeTotal = (quantity: number) => seeRow(/in all/, String(quantity));
