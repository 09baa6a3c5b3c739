/** The key is the user's id. */
export const TEST_LOGINS = {
  owner: {
    email: 'owner@tafaddal.test',
    displayName: 'ليلى الحوراني',
    description: 'Owner of the shop and the clinic',
  },
  manager: { email: 'manager@tafaddal.test', displayName: 'سامر النابلسي', description: 'Manager in both' },
  sales: { email: 'sales@tafaddal.test', displayName: 'رنا العبادي', description: 'Sales in the shop' },
  reception: { email: 'reception@tafaddal.test', displayName: 'هبة الزعبي', description: 'Reception in the clinic' },
  agent: {
    email: 'agent@tafaddal.test',
    displayName: 'يزن المصري',
    description: 'Agent in both: own and waiting conversations; in the clinic, only on Instagram and Messenger',
  },
};

export type TestUserId = keyof typeof TEST_LOGINS;
