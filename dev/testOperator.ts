/** The admin login that the server's development seed creates. */
export const TEST_OPERATOR = { username: 'operator', password: 'onglai-operator' } as const;
