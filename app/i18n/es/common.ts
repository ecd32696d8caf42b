import type {Translations} from '../en';

export const common: Translations['common'] = {
  languageTag: 'es',
  appName: 'Free Food Finder',
  and: 'y',
  back: 'Atrás',
  cancel: 'Cancelar',
  changed: 'Cambiado',
  close: 'Cerrar',
  done: 'Listo',
  dismiss: 'Descartar aviso',
  loading: 'Cargando',
  retry: 'Intentar de nuevo',
  offline: 'No tienes conexión',
  tabs: {
    map: 'Mapa',
    saved: 'Guardados',
    more: 'Más',
  },
  unexpectedError: {
    title: 'Algo salió mal',
    message: 'Tus sitios guardados y borradores están a salvo.',
  },
  storageError:
    'No pudimos guardarlo en este dispositivo. Libera espacio e intenta de nuevo.',
};
