// SEED
export function UnfiledNotice() {
  return null;
}
