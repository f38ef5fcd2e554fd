import { ContractDetailScreen } from './screens/ContractDetailScreen';
import { ContractFormScreen } from './screens/ContractFormScreen';
import { ContractsScreen } from './screens/ContractsScreen';

export const contractsRoutes = {
  Contracts: ContractsScreen,
  ContractDetail: ContractDetailScreen,
  ContractForm: ContractFormScreen,
};
