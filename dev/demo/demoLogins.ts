/** The e-mail addresses of the demo accounts. All use `LOCAL_PASSWORD`. */
export const DEMO_EMAILS = {
  rider: 'rider@example.com',
  subscriber: 'premium@example.com',
  runner: 'runner@example.com',
  newcomer: 'new@example.com',
} as const;
