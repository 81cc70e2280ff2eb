import { sumBy } from 'es-toolkit';

import type { ItemKey, RecordCategory, ServiceRecord } from '@/domain/model';

type PartTuple = [name: string, costMinor: number, quantity?: number];

export type ServiceTemplate = Omit<
  ServiceRecord,
  'id' | 'vehicleId' | 'date' | 'odometer' | 'vendor'
>;

function defineService(
  category: RecordCategory,
  itemKeys: ItemKey[],
  laborMinor: number,
  partTuples: PartTuple[],
  notes = '',
): ServiceTemplate {
  const parts = partTuples.map(([name, costMinor, quantity = 1]) => ({
    name,
    costMinor,
    quantity,
  }));
  return {
    category,
    itemKeys,
    parts,
    laborMinor,
    totalMinor: laborMinor + sumBy(parts, (part) => part.costMinor * part.quantity),
    isTotalOverridden: false,
    isPaidByPreviousOwner: false,
    notes,
  };
}

export const SERVICES = {
  oil: defineService('maintenance', ['oil'], 2500, [
    ['0W-20 oil, 1 qt', 849, 4],
    ['Oil filter', 999],
  ]),
  dieselOil: defineService('maintenance', ['oil'], 4500, [
    ['5W-30 diesel oil, 1 qt', 925, 12],
    ['Oil filter', 1850],
  ]),
  brakes: defineService(
    'part_replacement',
    ['brakes'],
    16_000,
    [
      ['Front brake pads', 6499],
      ['Brake rotor', 7850, 2],
    ],
    'Pads were down to 3 mm.',
  ),
  tires: defineService(
    'part_replacement',
    ['tires'],
    8000,
    [['All-season tire', 13_200, 4]],
    'Mounted, balanced and aligned.',
  ),
  battery: defineService(
    'part_replacement',
    ['battery'],
    0,
    [['12 V battery', 16_999]],
    'Three-year warranty.',
  ),
  suspension: defineService(
    'repair',
    ['suspension'],
    32_000,
    [['Front strut', 18_900, 2]],
    'Knocking over speed bumps.',
  ),
  airFilter: defineService('maintenance', ['air_filter'], 0, [['Engine air filter', 2249]]),
  coolant: defineService('maintenance', ['coolant'], 7500, [['Coolant, 1 gal', 2399, 2]]),
  sparkPlugs: defineService('maintenance', ['spark_plugs'], 6000, [
    ['Iridium spark plug', 1475, 4],
  ]),
  inspection: defineService('inspection', [], 3500, [], 'State inspection'),
  tireRotation: defineService('maintenance', [], 3000, [], 'Tire rotation'),
  wipers: defineService('part_replacement', [], 0, [['Wiper blade', 1599, 2]]),
  alternator: defineService(
    'repair',
    [],
    16_500,
    [['Alternator', 32_120]],
    'Battery light came on at idle.',
  ),
  airConditioning: defineService(
    'repair',
    [],
    38_000,
    [
      ['A/C compressor', 54_500],
      ['Refrigerant', 4200, 2],
    ],
    'No cold air.',
  ),
  egrValve: defineService(
    'repair',
    [],
    28_500,
    [['EGR valve', 41_200]],
    'Engine light, code P0401.',
  ),
  doorRoller: defineService('repair', [], 9500, [['Sliding door roller', 5875]]),
  turbocharger: defineService(
    'repair',
    [],
    96_000,
    [
      ['Turbocharger', 168_000],
      ['Gasket set', 7450],
    ],
    'Loss of power under load.',
  ),
  detailing: defineService('other', [], 12_000, [], 'Interior cleaning'),
} satisfies Record<string, ServiceTemplate>;
