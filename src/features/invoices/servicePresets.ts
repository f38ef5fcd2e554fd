import type { LineOfWork } from '@/domain/records';

import type { Issuer } from './invoiceTypes';

type ServiceCodes = Pick<Issuer, 'serviceCode' | 'nbsCode'>;

/** The usual national service code and NBS code of each kind of work. */
export const SERVICE_PRESETS = {
  vehicleRepair: { serviceCode: '140101', nbsCode: '120013110' },
  bodywork: { serviceCode: '141201', nbsCode: '120013110' },
  phoneRepair: { serviceCode: '140101', nbsCode: '120017000' },
  computerRepair: { serviceCode: '140101', nbsCode: '120012000' },
  applianceRepair: { serviceCode: '140101', nbsCode: '120018100' },
  equipmentMaintenance: { serviceCode: '140101', nbsCode: '120018900' },
  airConditioning: { serviceCode: '140601', nbsCode: '101063200' },
  equipmentInstallation: { serviceCode: '140601', nbsCode: '120032900' },
  electricalWork: { serviceCode: '070202', nbsCode: '101061100' },
  plumbing: { serviceCode: '070202', nbsCode: '101062100' },
} satisfies Record<string, ServiceCodes>;

export type ServicePreset = keyof typeof SERVICE_PRESETS;

/** The first preset of a line of work is its default. */
export const PRESETS_BY_LINE_OF_WORK: Record<LineOfWork, [ServicePreset, ...ServicePreset[]]> = {
  automotive: ['vehicleRepair', 'bodywork'],
  electronics: ['phoneRepair', 'computerRepair', 'applianceRepair'],
  equipment: [
    'equipmentMaintenance',
    'airConditioning',
    'equipmentInstallation',
    'electricalWork',
    'plumbing',
  ],
};

export function findServicePreset({
  serviceCode,
  nbsCode,
}: ServiceCodes): ServicePreset | undefined {
  return Object.values(PRESETS_BY_LINE_OF_WORK)
    .flat()
    .find((name) => {
      const preset = SERVICE_PRESETS[name];
      return preset.serviceCode === serviceCode && preset.nbsCode === nbsCode;
    });
}

/** `140101` becomes `14.01.01`, as accountants write it. */
export function formatServiceCode(code: string): string {
  return code.replace(/^(\d{2})(\d{2})(\d{2})$/, '$1.$2.$3');
}
