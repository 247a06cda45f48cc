const same = (words: string): { en: string; fr: string } => ({ en: words, fr: words });

export const optionText = {
  period: {
    '<1975': { en: 'Before 1975, or unknown', fr: 'Avant 1975, ou inconnue' },
    '1975-1977': same('1975–1977'),
    '1978-1982': same('1978–1982'),
    '1983-1988': same('1983–1988'),
    '1989-2000': same('1989–2000'),
    '2001-2005': same('2001–2005'),
    '2006-2012': same('2006–2012'),
    '>=2013': { en: 'Since 2013', fr: 'Depuis 2013' },
  },
  glazing: {
    single: { en: 'Single', fr: 'Simple vitrage' },
    double: { en: 'Double', fr: 'Double vitrage' },
    lowE: { en: 'Double, low-emissivity', fr: 'Double vitrage peu émissif' },
    triple: { en: 'Triple', fr: 'Triple vitrage' },
  },
  ventilation: {
    windows: { en: 'Opening the windows', fr: 'Ouverture des fenêtres' },
    natural: { en: 'Natural, by ducts', fr: 'Naturelle par conduits' },
    extract: { en: 'Mechanical extract', fr: 'VMC simple flux' },
    humidity: { en: 'Humidity-controlled extract', fr: 'VMC hygroréglable' },
    recovery: { en: 'With heat recovery', fr: 'VMC double flux' },
  },
  behind: {
    outside: { en: 'Outside', fr: 'Extérieur' },
    ground: { en: 'The ground', fr: 'Terre-plein' },
    attic: { en: 'Attic', fr: 'Combles' },
    crawlSpace: { en: 'Crawl space', fr: 'Vide sanitaire' },
    garage: same('Garage'),
    cellar: { en: 'Cellar', fr: 'Cave' },
    unheated: { en: 'Other unheated room', fr: 'Autre local non chauffé' },
    heated: { en: 'Heated neighbour', fr: 'Local chauffé' },
  },
  orientation: {
    N: { en: 'North', fr: 'Nord' },
    NE: { en: 'North-east', fr: 'Nord-est' },
    E: { en: 'East', fr: 'Est' },
    SE: { en: 'South-east', fr: 'Sud-est' },
    S: { en: 'South', fr: 'Sud' },
    SW: { en: 'South-west', fr: 'Sud-ouest' },
    W: { en: 'West', fr: 'Ouest' },
    NW: { en: 'North-west', fr: 'Nord-ouest' },
    roof: { en: 'Roof light', fr: 'En toiture' },
  },
  shading: {
    none: { en: 'None', fr: 'Aucune' },
    curtain: { en: 'Curtain', fr: 'Rideau' },
    blind: { en: 'Outside blind', fr: 'Store extérieur' },
    shutter: { en: 'Shutter', fr: 'Volet' },
  },
  kind: {
    wall: { en: 'Wall', fr: 'Mur' },
    roof: { en: 'Roof', fr: 'Toiture' },
    floor: { en: 'Floor', fr: 'Plancher' },
    door: { en: 'Door', fr: 'Porte' },
    window: { en: 'Window', fr: 'Fenêtre' },
  },
};

export function optionsOf(
  list: keyof typeof optionText,
): { value: string; label: { en: string; fr: string } }[] {
  return Object.entries<{ en: string; fr: string }>(optionText[list]).map(([value, label]) => ({
    value,
    label,
  }));
}

export const roomText = {
  area: { en: 'Area', fr: 'Surface' },
  remove: { en: 'Remove', fr: 'Retirer' },
  loss: { en: 'Heat loss', fr: 'Déperditions' },
  cooling: { en: 'Cooling, estimated', fr: 'Froid estimé' },
};
