import type {Translations} from '../en';

export const settings: Translations['settings'] = {
  title: 'Configuración',
  mySuggestions: 'Mis sugerencias',
  addResource: 'Agregar un sitio que falta',
  draftCount_one: '{{count}} borrador',
  draftCount_other: '{{count}} borradores',
  language: 'Idioma',
  unit: 'Distancia',
  units: {
    mi: 'Millas (mi)',
    km: 'Kilómetros (km)',
  },
  about: 'Acerca de',
  yourData: 'Tus datos',
  website: 'También en la web: {{host}}',
  version: 'Versión {{version}}',
  clearData: {
    label: 'Borrar todos mis datos',
    title: '¿Borrar todos tus datos?',
    message:
      'Se borrarán de este dispositivo tus sitios guardados, borradores y configuración. Ya no podrás retirar las sugerencias que enviaste.',
    confirm: 'Borrar todo',
    done: 'Tus datos se borraron.',
    failed: 'No pudimos borrar todo. Intenta de nuevo.',
  },
  privacy: {
    title: 'Privacidad',
    summaryTitle: 'Privado desde el inicio',
    summary:
      'Sin cuenta y sin anuncios. Tu ubicación nunca se guarda en un servidor.',
    account: {
      title: 'Sin cuenta',
      message: 'Nunca te preguntamos quién eres. No hay anuncios ni rastreo.',
    },
    location: {
      title: 'Tu ubicación nunca se guarda en un servidor',
      message:
        'Para encontrar sitios, enviamos la zona que estás viendo, redondeada a más o menos una cuadra, o el lugar que escribiste. Nuestro servidor responde y lo olvida.',
    },
    device: {
      title: 'Lo que queda en este dispositivo',
      message:
        'Tus sitios guardados, sugerencias, configuración y la última zona que buscaste. Puedes borrarlo todo en Configuración.',
    },
    suggestions: {
      title: 'Las sugerencias no llevan tu nombre',
      message:
        'Llevan un código al azar para que puedas consultarlas o retirarlas. Quienes las revisan nunca lo ven.',
    },
    otherApps: {
      title: 'Mapas y rutas',
      message:
        'En la app del teléfono, Apple o Google dibuja el mapa. Las rutas se abren en Google Maps. Esas empresas tienen sus propias reglas de privacidad.',
    },
  },
  credits: {
    title: 'Fuentes de datos',
    listings: {
      title: 'Sitios de comida',
      message:
        'Los datos vienen de bancos de alimentos, agencias públicas, OpenStreetMap y personas como tú. La página de cada sitio indica su fuente.',
    },
    openStreetMap: 'Algunos sitios y el mapa de la web. ODbL.',
    protomaps: 'Los mosaicos del mapa de la web.',
    geoNames: 'Ciudades y códigos postales. CC BY 4.0.',
    census: 'Calles y límites estatales. Dominio público.',
    figtree: 'Tipografía. Licencia SIL Open Font.',
    ionicons: 'Íconos. Licencia MIT.',
  },
};
