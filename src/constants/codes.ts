/** The length of both a sign-in code and an invite code. */
export const CODE_LENGTH = 6;
