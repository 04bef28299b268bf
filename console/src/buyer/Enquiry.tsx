export function Enquiry(): null {
  return null;
}
