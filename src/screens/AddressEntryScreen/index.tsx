export function AddressEntryScreen(): null {
  return null;
}
