const PICTURE_VIEW_BOX = 'width="1200" height="675" viewBox="0 0 800 450"';

function drawPicture(topColor: string, bottomColor: string, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" ${PICTURE_VIEW_BOX}>
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="800" height="450" fill="url(#background)"/>${shapes}</svg>`;
}

/** `strokes` is a glyph on a grid of 24 by 24. */
function drawAvatar(color: string, strokes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="160" height="160" viewBox="-8 -8 40 40">
    <rect x="-8" y="-8" width="40" height="40" fill="${color}"/>
    <path d="${strokes}" fill="none" stroke="#fff" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

function drawPancakes(): string {
  const pancakes = [312, 278, 244, 210, 176].map((y, index) => {
    const x = 400 + (index % 2 === 0 ? -5 : 6);
    return `<ellipse cx="${x}" cy="${y + 15}" rx="168" ry="46" fill="#F7DCA3"/>
      <ellipse cx="${x}" cy="${y}" rx="166" ry="44" fill="#DC9741"/>`;
  });
  const berries = [
    [212, 366, '#3F4C9A'],
    [243, 380, '#C8324D'],
    [566, 374, '#3F4C9A'],
    [596, 358, '#C8324D'],
    [462, 168, '#3F4C9A'],
    [326, 166, '#C8324D'],
  ].map(
    ([x, y, color]) => `<g transform="translate(${x} ${y})"><circle r="15" fill="${color}"/>
      <circle cx="-5" cy="-5" r="3.5" fill="#fff" opacity=".5"/></g>`,
  );
  return drawPicture(
    '#1F7F8C',
    '#16606E',
    `<circle cx="400" cy="220" r="260" fill="#fff" opacity=".07"/><rect y="300" width="800" height="150" fill="#F3E5D0"/>
    <ellipse cx="400" cy="362" rx="272" ry="64" fill="#DCC8AB"/><ellipse cx="400" cy="348" rx="262" ry="62" fill="#fff"/>
    <ellipse cx="400" cy="350" rx="205" ry="43" fill="#EEF0F1"/>${pancakes.join('')}
    <ellipse cx="395" cy="176" rx="120" ry="31" fill="#A4521C"/>
    <path d="M322 190v48M384 196v82M452 192v34" stroke="#A4521C" stroke-width="22" stroke-linecap="round"/>
    <path d="M358 152l40 14 38-14v20l-38 14-40-14z" fill="#F7CE55"/><path d="M358 152l38-13 40 13-38 14z" fill="#FFEB9C"/>
    ${berries.join('')}
    <path d="M360 112c-16-22 16-30 0-54M400 104c-16-22 16-30 0-54M440 112c-16-22 16-30 0-54" fill="none" stroke="#fff"
      stroke-width="6" stroke-linecap="round" opacity=".35"/>`,
  );
}

function drawTower(): string {
  const windows = [200, 240, 280, 320, 464, 504, 544, 584].map(
    (x) => `<path d="M${x} 322v-20a8 8 0 0 1 16 0v20zM${x} 368v-26h16v26z" fill="#FFD98A"/>`,
  );
  const trees = [
    [40, 62],
    [128, 48],
    [676, 50],
    [762, 66],
  ].map(([x, radius]) => `<circle cx="${x}" cy="358" r="${radius}" fill="#33203F"/>`);
  return drawPicture(
    '#4B3A86',
    '#FFB677',
    `<circle cx="610" cy="226" r="104" fill="#FFE3B0" opacity=".25"/><circle cx="610" cy="226" r="66" fill="#FFE9BE"/>
    <path d="M90 110h130M140 134h120M590 80h110" stroke="#fff" stroke-width="12" stroke-linecap="round" opacity=".18"/>
    <path d="M0 270Q130 190 300 262T800 250V450H0z" fill="#A35A83"/><path d="M0 320Q200 250 420 310T800 290V450H0z" fill="#7C4270"/>
    <path d="M176 390V280l26-32h396l26 32v110z" fill="#4A2850"/><path d="M358 390V124h-8l50-82 50 82h-8v266z" fill="#3B2045"/>
    ${windows.join('')}<circle cx="400" cy="168" r="26" fill="#FFF1CF"/>
    <path d="M400 150v18l12 8" fill="none" stroke="#3B2045" stroke-width="4" stroke-linecap="round"/>
    <path d="M391 262v-30a9 9 0 0 1 18 0v30zM380 390v-42a20 20 0 0 1 40 0v42z" fill="#FFD98A"/>
    ${trees.join('')}<rect y="386" width="800" height="64" fill="#281833"/>
    <path d="M380 386h40l50 64H330z" fill="#FFD98A" opacity=".22"/>`,
  );
}

function drawCourt(): string {
  const planks = Array.from({ length: 14 }, (_, index) => `M0 ${index * 32 + 16}h800`);
  return drawPicture(
    '#EDBF83',
    '#DDA564',
    `<path d="${planks.join('')}" stroke="#B97F40" stroke-width="1.5" opacity=".35"/>
    <g stroke="#fff" stroke-width="7"><path d="M400 0v450"/><circle cx="400" cy="225" r="168" fill="#861F41"/>
      <circle cx="-60" cy="225" r="200" fill="none"/><circle cx="860" cy="225" r="200" fill="none"/>
      <path d="M-10 155h70v140h-70zM810 155h-70v140h70z" fill="#861F41"/></g>
    <circle cx="414" cy="241" r="110" fill="#2A0A15" opacity=".4"/><circle cx="400" cy="225" r="110" fill="#EE7A2B"/>
    <circle cx="382" cy="205" r="80" fill="#FF9A4D" opacity=".45"/>
    <path transform="rotate(-24 400 225)" fill="none" stroke="#40200F" stroke-width="5"
      d="M290 225h220M400 115v220M324 146q66 79 0 158M476 146q-66 79 0 158"/>`,
  );
}

function drawBooks(): string {
  const colors = ['#861F41', '#E9A23B', '#1F7F8C', '#35407F', '#E0684B', '#5B8C5A', '#7E5BC4'];
  const heights = [230, 196, 250, 214, 180, 240, 204, 224, 188];
  const books = heights.map(
    (height, index) => `<g transform="translate(${96 + index * 50} ${350 - height})">
      <rect width="46" height="${height}" rx="5" fill="${colors[index % colors.length]}"/>
      <path d="M0 24h46M0 ${height - 26}h46" stroke="#fff" stroke-width="5" opacity=".55"/>
      <rect x="17" y="52" width="12" height="${height / 3}" rx="6" fill="#fff" opacity=".35"/></g>`,
  );
  const leaves = [-52, 52, -26, 26, 0].map(
    (angle) => `<path transform="rotate(${angle} 650 284)" d="M650 284q-34-66 0-128q34 62 0 128"
      fill="${Math.abs(angle) === 26 ? '#3E7150' : '#5B9A68'}"/>`,
  );
  return drawPicture(
    '#F1EAFB',
    '#DDD0F3',
    `${books.join('')}${leaves.join('')}<path d="M608 276h84l-12 74h-60z" fill="#E0684B"/>
    <rect x="60" y="366" width="680" height="18" rx="9" fill="#35407F" opacity=".12"/>
    <rect x="50" y="350" width="700" height="22" rx="6" fill="#A8703F"/>`,
  );
}

/** The SVG source of each picture, and of each topic's avatar. */
export const SAMPLE_IMAGES = {
  pancakes: drawPancakes(),
  tower: drawTower(),
  court: drawCourt(),
  books: drawBooks(),
  news: drawAvatar('#861F41', 'M3 9l9-6 9 6zM6 12v6M10 12v6M14 12v6M18 12v6M3 21h18'),
  dining: drawAvatar('#1F7F8C', 'M5 3v5a3 3 0 0 0 6 0V3M8 3v18M19 21V3c-3 1-4 5-4 11h4'),
  library: drawAvatar('#6F4DB5', 'M12 7C10 5 6 4 2 5v13c4-1 8 0 10 2 2-2 6-3 10-2V5c-4-1-8 0-10 2v13'),
  athletics: drawAvatar('#C85A17', 'M7 3h10v7a5 5 0 0 1-10 0zM7 5H3c0 4 1 6 4 6M17 5h4c0 4-1 6-4 6M12 15v6M8 21h8'),
};

export type SampleImageName = keyof typeof SAMPLE_IMAGES;
