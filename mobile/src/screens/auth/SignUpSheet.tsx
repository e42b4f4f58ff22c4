export function SignUpSheet(): null {
  return null;
}
