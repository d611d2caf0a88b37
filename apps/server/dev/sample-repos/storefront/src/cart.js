const FREE_SHIPPING_THRESHOLD_CENTS = 5000;
const SHIPPING_CENTS = 495;

function calculateSubtotal(items) {
  return items.reduce((sum, item) => sum + item.priceCents * item.quantity, 0);
}

function applyDiscount(amountCents, percent) {
  return amountCents * (1 - percent / 100);
}

export function calculateTotal(items, discountPercent = 0) {
  const subtotal = calculateSubtotal(items);
  const shipping = subtotal >= FREE_SHIPPING_THRESHOLD_CENTS ? 0 : SHIPPING_CENTS;
  return applyDiscount(subtotal, discountPercent) + shipping;
}
