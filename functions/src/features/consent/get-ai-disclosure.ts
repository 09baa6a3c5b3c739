import { defineProcedure } from '@server/infrastructure/operations/define-operation';

export const getAiDisclosure = defineProcedure('getAiDisclosure', async ({ aiDisclosure }) => aiDisclosure);
