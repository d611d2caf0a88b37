/** Screen sizes in points. app.css derives the safe-area insets from the size. */
export const DEVICES = {
  smallPhone: { label: 'Small phone', width: 320, height: 568 },
  phone: { label: 'Phone', width: 390, height: 844 },
  tablet: { label: 'Tablet', width: 1180, height: 820 },
} as const;

export type DeviceName = keyof typeof DEVICES;
