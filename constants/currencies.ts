/** The ISO 4217 codes that the currency picker offers, besides the phone's own. */
// prettier-ignore
export const CURRENCY_CODES = [
  "USD", "EUR", "GBP", "CAD", "AUD", "NZD", "AED", "ARS", "BRL", "CHF", "CLP", "CNY", "COP", "CZK",
  "DKK", "DOP", "EGP", "GEL", "GHS", "HKD", "HUF", "IDR", "ILS", "INR", "ISK", "JOD", "JPY", "KES",
  "KRW", "MAD", "MXN", "MYR", "NGN", "NOK", "PEN", "PHP", "PKR", "PLN", "QAR", "RON", "RSD", "SAR",
  "SEK", "SGD", "THB", "TND", "TRY", "TWD", "UAH", "UYU", "VND", "XAF", "XOF", "ZAR",
] as const;
