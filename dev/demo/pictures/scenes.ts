const BOOK_COLORS = ['#B8502A', '#1F5FA8', '#E2A53A', '#2E7455', '#A83A5B', '#F4EBDD', '#65479B'];

function drawLanterns(): string {
  return [12, 31, 50, 69, 88]
    .map((x) => {
      const y = 22 - Math.abs(x - 50) ** 2 / 200;
      return `<circle cx="${x}" cy="${y}" r="9" fill="#FFB45C" opacity=".18"/><ellipse cx="${x}" cy="${y}" rx="4.5" ry="5.5" fill="#FFB45C"/>`;
    })
    .join('');
}

function drawShelf(baseY: number): string {
  const books = Array.from({ length: 11 }, (_, index) => {
    const height = 17 + ((index * 5 + baseY) % 7);
    const color = BOOK_COLORS[(index * 3 + baseY) % BOOK_COLORS.length];
    return `<rect x="${9 + index * 7.5}" y="${baseY - height}" width="6.6" height="${height}" rx=".8" fill="${color}"/>`;
  });
  return `${books.join('')}<rect x="5" y="${baseY}" width="90" height="3" fill="#8A5A36"/>`;
}

function drawBars(): string {
  return [12, 20, 44, 52, 30, 18, 36]
    .map(
      (height, index) =>
        `<rect x="${20 + index * 9}" y="${78 - height}" width="6" height="${height}" rx="1" fill="${height > 40 ? '#E98A5C' : '#8CA3F0'}"/>`,
    )
    .join('');
}

/** SVG content in a 100 × 100 box. */
const SCENES = {
  festival: `<path d="M0 0h100v100H0z" fill="#1B2559"/><path d="M0 4q50 25 100 0" fill="none" stroke="#8D97AD" stroke-width=".6"/>${drawLanterns()}
    <path d="M0 88h100v12H0z" fill="#11173A"/><path d="M22 52h56v22H22z" fill="#FFDFA3"/><path d="M20 72h60v18H20z" fill="#8A5A36"/>
    <path d="M22 39h56l6 15H16z" fill="#FFF6E8"/><path d="M22 39h8l-4 15H16zM38 39h8l-1 15h-10zM54 39h8l3 15H55zM70 39h8l6 15H74z" fill="#D3452F"/>
    <g fill="#1B2559"><circle cx="38" cy="62" r="3.6"/><path d="M31 72a7 6 0 0 1 14 0zM54 66h16v6H54z"/></g>`,
  chart: `<path d="M0 0h100v100H0z" fill="#D9C3A0"/><rect x="10" y="12" width="80" height="76" rx="2" fill="#FFFDF8"/>${drawBars()}
    <path d="M16 20v58.5h69" fill="none" stroke="#5B6478" stroke-width=".8"/><path d="m58 95 36-12 1 3-36 12-4-.3z" fill="#2E7455"/>`,
  mountains: `<path d="M0 0h100v100H0z" fill="#CFE6F7"/><circle cx="78" cy="20" r="8" fill="#FFF3C9"/><path d="M-8 68 34 20l44 48z" fill="#6C86B8"/>
    <path d="m34 20 11 12-6-1-5 5-4-5-6.5 1z" fill="#fff"/><path d="m40 68 34-28 36 28z" fill="#4FAE84"/><path d="M0 68h100v32H0z" fill="#3E86C4"/>
    <path d="M14 76h22M52 82h30M26 90h18" stroke="#CFE6F7" stroke-linecap="round"/>`,
  bicycle: `<path d="M0 0h100v100H0z" fill="#FDF1D3"/><path d="M0 76h100v24H0z" fill="#C9B48C"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round" stroke-width="2.4"><g stroke="#151925"><circle cx="26" cy="61" r="15"/><circle cx="74" cy="61" r="15"/><path d="M35 34h10M65 30h8"/></g>
    <path d="M26 61 42 41h26L48 61zM48 61l-8-26M74 61l-9-31" stroke="#17707A"/></g>`,
  books: `<path d="M0 0h100v100H0z" fill="#4A3222"/>${[30, 61, 92].map(drawShelf).join('')}`,
};

export type SceneName = keyof typeof SCENES;

export function drawScene(sceneName: SceneName): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720" viewBox="0 0 100 100">${SCENES[sceneName]}</svg>`;
}
