import { defineProcedure } from '../../infrastructure/operations/define-operation';

export const getAiDisclosure = defineProcedure('getAiDisclosure', async ({ aiDisclosure }) => aiDisclosure);
