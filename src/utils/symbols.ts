/** Returns the base asset of a USDT-margined symbol: `1000PEPEUSDT` gives `1000PEPE`. */
export function getBaseAsset(symbol: string): string {
  return symbol.replace(/USDT$/, '');
}

/** Removes a contract multiplier: `1000PEPE` gives `PEPE`, and `1INCH` is unchanged. */
export function stripMultiplier(base: string): string {
  return base.replace(/^(10{3,}|1M)(?=[A-Z]{2})/, '');
}
