import type {Translations} from '../en';

export const nearby: Translations['nearby'] = {
  title: 'Sitios cercanos',
  resultCount_one: '{{count}} sitio de comida gratis',
  resultCount_other: '{{count}} sitios de comida gratis',
  savedCount_one: '{{count}} sitio guardado',
  savedCount_other: '{{count}} sitios guardados',
  siteCount_one: '{{count}} sitio',
  siteCount_other: '{{count}} sitios',
  order: {
    userLocation: 'Primero los más cercanos a ti',
    geocode: 'Primero los más cercanos a {{label}}',
    mapCenter: 'Primero los más cercanos al marcador del mapa',
    lastCenter: 'Primero los más cercanos a tu última búsqueda',
  },
  locatingHint: 'O escribe una dirección arriba.',
  truncated:
    'Estos son los {{count}} más cercanos. Acerca el mapa o usa un filtro para ver otros.',
  filters: {
    label: 'Filtros',
    openNow: 'Abierto ahora',
    meals: 'Comidas',
    groceries: 'Alimentos',
    kids: 'Programas infantiles',
    day: 'Día',
    language: 'Idioma',
    clear: 'Quitar filtros',
  },
  dayPicker: {
    title: 'Elige un día',
    any: 'Cualquier día',
  },
  languagePicker: {
    title: 'Idioma que hablan',
    any: 'Cualquier idioma',
    noSites: 'Los idiomas aparecerán aquí cuando tu búsqueda encuentre sitios.',
    unlisted_one:
      '{{count}} sitio no indica idiomas. Tal vez hablen el tuyo; llama para preguntar.',
    unlisted_other:
      '{{count}} sitios no indican idiomas. Tal vez hablen el tuyo; llama para preguntar.',
  },
  opensNext: 'Próximos en abrir',
  callToCheck: 'Llama para confirmar',
  unknownHours_one: '{{count}} sitio más no indica horario',
  unknownHours_other: '{{count}} sitios más no indican horario',
  onlyUnknownHours_one: '{{count}} sitio no indica horario',
  onlyUnknownHours_other: '{{count}} sitios no indican horario',
  empty: {
    noSearch: {
      title: '¿Dónde buscamos?',
      message:
        'Escribe una dirección, ciudad o código postal para ver comida gratis cerca.',
    },
    zoomedOut: {
      title: 'Acerca el mapa para ver sitios',
      message: 'O escribe una dirección, ciudad o código postal.',
    },
    outsideUs: {
      title: 'Solo mostramos sitios de comida gratis en EE. UU.',
      message: 'Escribe una dirección, ciudad o código postal de EE. UU.',
    },
    offline: {
      title: 'No hay sitios guardados para mostrar',
      message:
        'Aún puedes llamar para preguntar por comida cerca de ti. La llamada es gratis.',
    },
    noResults: {
      title: 'Aún no encontramos sitios de comida gratis aquí',
      message:
        'Buscamos a {{radius}} a la redonda. Amplía la zona, o llama gratis para preguntar por comida cerca de ti.',
    },
    noMatches: {
      title: 'Ningún sitio coincide con estos filtros',
      message:
        'Buscamos a {{radius}} a la redonda. Amplía la zona o usa menos filtros.',
    },
    nothingOpen: {
      title: 'Ningún sitio aparece abierto ahora',
      titleOnDate: 'Ningún sitio aparece abierto el {{date}}',
      titleToday: 'Ningún otro sitio aparece abierto hoy',
    },
    atLimit:
      'Buscamos a {{radius}} a la redonda. Llama para preguntar por comida cerca de ti. La llamada es gratis.',
  },
  widen: 'Ampliar la búsqueda',
  widenToLimit: 'Buscar hasta {{radius}}',
  returnToResults: 'Volver a mis resultados',
};
