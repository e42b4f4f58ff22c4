export function buildWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}
