import type {Translations} from '../en';

export const suggestions: Translations['suggestions'] = {
  titles: {
    edit: 'Sugerir un cambio',
    add: 'Agregar un sitio',
    draft: 'Editar borrador',
    confirmation: 'Gracias',
    list: 'Mis sugerencias',
  },
};
