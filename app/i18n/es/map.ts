import type {Translations} from '../en';

export const map: Translations['map'] = {
  search: {
    label: 'Dirección, ciudad o código postal',

    shortLabel: 'Dirección o ZIP',
    clear: 'Borrar búsqueda',
    completionCount_one: '{{count}} lugar coincide',
    completionCount_other: '{{count}} lugares coinciden',
  },
  myLocation: 'Mi ubicación',
  searchThisArea: 'Buscar en esta zona',
  locating: 'Buscando tu ubicación…',
  loading: 'Buscando comida gratis…',
  showList: 'Lista',
  showListWithCount_one: 'Lista · {{count}} sitio',
  showListWithCount_other: 'Lista · {{count}} sitios',
  showMap: 'Mapa',
  markers: {
    userLocation: 'Tu ubicación',
    searchCenter: 'Centro de la búsqueda',
    cluster: '{{count}} sitios. Acercar',
    sharedPosition: '{{count}} sitios en este lugar',
  },
  calloutOpen: 'Abierto {{detail}}',
  location: {
    offTitle: 'La ubicación está desactivada',
    requestable:
      'Actívala para ver comida cerca de ti, o escribe una dirección arriba.',
    blocked:
      'Actívala en Configuración para ver comida cerca de ti, o escribe una dirección arriba.',
    blockedInBrowser:
      'Actívala para esta página en la configuración de tu navegador, o escribe una dirección arriba.',
    unavailableTitle: 'No encontramos tu ubicación',
    unavailable:
      'Revisa que esté activada en este dispositivo, o escribe una dirección arriba.',
    allow: 'Permitir ubicación',
    openSettings: 'Abrir Configuración',
  },
  notices: {
    notFound: {
      title: 'No encontramos ese lugar',
      message:
        'Revisa cómo lo escribiste, o prueba con un código postal o una ciudad y su estado.',
    },
    approximate: {
      title: 'Ubicación aproximada',
      message:
        'No encontramos esa dirección exacta. Las distancias son desde el centro de {{label}}.',
    },
    state: {
      title: '{{label}} es una zona muy grande',
      message: 'Escribe una ciudad o un código postal para ver sus sitios.',
    },
  },
  offline: {
    withSaved: 'Estos son tus sitios guardados. Seguiremos intentando.',
    withoutSaved: 'Seguiremos intentando conectarnos.',
  },
};
