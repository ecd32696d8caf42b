import type {Translations} from '../en';

export const saved: Translations['saved'] = {
  offlineMessage: 'Tus sitios guardados siguen disponibles.',
  empty: {
    title: 'Aún no tienes sitios guardados',
    message:
      'Toca Guardar en un sitio para tener aquí su horario y dirección, incluso sin internet.',
  },
  remove: 'Quitar',
  removeNamed: 'Quitar {{name}}',
  removed: 'Quitaste {{name}}',
  undo: 'Deshacer',
};
