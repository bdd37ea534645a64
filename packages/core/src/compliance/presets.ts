// Starting sets of requirements. An admin reviews and edits them; they are not legal advice.
import type { VehicleType } from '../fleet';
import type { Interval } from './recurrence';
import {
  requirementDefaults,
  type ItemKind,
  type PresetSetId,
  type RequirementRule,
} from './requirements';

type Details = Partial<RequirementRule> & Pick<RequirementRule, 'renewal'>;

const forDrivers = (title: string, kind: ItemKind, details: Details): RequirementRule => ({
  ...requirementDefaults,
  title,
  kind,
  subject: 'driver',
  ...details,
});
const forVehicles = (title: string, kind: ItemKind, vehicleTypes: VehicleType[], rest: Details) =>
  forDrivers(title, kind, { subject: 'vehicle', vehicleTypes, ...rest });

const after = (count: number, unit: Interval['unit']) =>
  ({ renewal: 'completion', every: { count, unit } }) as const;
const printed = { renewal: 'printed', needsDocument: true } as const;
const once = { renewal: 'once', needsDocument: true } as const;
const heavy: VehicleType[] = ['truck', 'bus', 'other'];
const light: VehicleType[] = ['car', 'van'];

const UNCONFIRMED = 'Confirm the interval with your regulator';

export const drivingLicenseRule = forDrivers('Driving license', 'license', {
  renewal: 'printed',
  blocksDriving: true,
});

const professionalDriving = [
  forDrivers('Driver card download', 'license', {
    ...after(28, 'day'),
    warnDays: 7,
    reference: UNCONFIRMED,
  }),
  forVehicles('Tachograph unit download', 'inspection', ['truck', 'bus'], {
    ...after(90, 'day'),
    warnDays: 14,
    reference: UNCONFIRMED,
  }),
  forVehicles('Tachograph calibration', 'inspection', ['truck', 'bus'], {
    ...after(24, 'month'),
    reference: UNCONFIRMED,
  }),
  forDrivers('Driver CPC (Code 95)', 'coaching', {
    ...after(5, 'year'),
    renewal: 'due_date',
    blocksDriving: true,
    reference: 'Directive 2022/2561',
  }),
];

export const presetSets: Record<PresetSetId, { name: string; rules: RequirementRule[] }> = {
  general: {
    name: 'General',
    rules: [
      forVehicles('Registration', 'license', [], { ...printed, blocksDriving: true }),
      forVehicles('Insurance', 'license', [], { ...printed, blocksDriving: true }),
      forVehicles('Routine service', 'service', [], { ...after(12, 'month'), everyKm: 20_000 }),
      forDrivers('Safety coaching', 'coaching', after(12, 'month')),
    ],
  },
  us: {
    name: 'United States',
    rules: [
      forDrivers('Medical certificate', 'license', {
        ...printed,
        every: { count: 24, unit: 'month' },
        blocksDriving: true,
        reference: '49 CFR 391.45',
      }),
      forDrivers('Driving record and annual review', 'license', {
        ...after(12, 'month'),
        needsDocument: true,
        reference: '49 CFR 391.25',
      }),
      forDrivers('Clearinghouse query (CDL)', 'license', {
        ...after(365, 'day'),
        reference: '49 CFR 382.701',
      }),
      forDrivers('Employment application', 'license', { ...once, reference: '49 CFR 391.21' }),
      forDrivers('Road test', 'license', { ...once, reference: '49 CFR 391.31' }),
      forVehicles('Periodic inspection', 'inspection', heavy, {
        ...after(12, 'month'),
        needsDocument: true,
        blocksDriving: true,
        reference: '49 CFR 396.17; each tractor and trailer',
      }),
      forVehicles('Emergency exits', 'inspection', ['bus'], {
        ...after(90, 'day'),
        reference: '49 CFR 396.3',
      }),
    ],
  },
  gb: {
    name: 'Great Britain',
    rules: [
      forVehicles('Annual test', 'inspection', heavy, {
        ...after(12, 'month'),
        blocksDriving: true,
        reference: 'GOV.UK',
      }),
      forVehicles('MOT', 'inspection', light, {
        renewal: 'printed',
        blocksDriving: true,
        reference: 'First at 3 years, then yearly',
      }),
      forVehicles('Safety inspection', 'inspection', heavy, {
        ...after(6, 'week'),
        renewal: 'due_date',
        warnDays: 7,
        blocksDriving: true,
        reference: "DVSA guide; use the interval on your operator's license",
      }),
      forDrivers('License check', 'license', {
        ...after(6, 'month'),
        reference: 'Good practice, not statute',
      }),
      ...professionalDriving,
    ],
  },
  eu: {
    name: 'European Union',
    rules: [
      forVehicles('Roadworthiness test (heavy)', 'inspection', heavy, {
        ...after(12, 'month'),
        blocksDriving: true,
        reference: 'Directive 2014/45/EU',
      }),
      forVehicles('Roadworthiness test (light)', 'inspection', light, {
        renewal: 'printed',
        blocksDriving: true,
        reference: 'Directive 2014/45/EU; first at 4 years, then every 2',
      }),
      ...professionalDriving,
    ],
  },
};

/** Titles compare without case or extra spaces, so a spreadsheet's spelling finds its rule. */
export const titleKey = (title: string) =>
  title.trim().replace(/\s+/g, ' ').replaceAll('’', "'").replace(/[–—]/g, '-').toLowerCase();
