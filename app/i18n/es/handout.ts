import type {Translations} from '../en';

export const handout: Translations['handout'] = {
  title: 'Crear una hoja',
  open: 'Hoja',
  openLabel: 'Hoja: compartir o imprimir una lista de sitios',
  intro:
    'Elige hasta {{limit}} sitios. La hoja nunca muestra la dirección que buscaste.',
  language: 'Idioma de la hoja',
  selection: 'Elegidos: {{selectedCount}}',
  selectFirst: 'Elegir los primeros {{limit}}',
  selectAll: 'Elegir todos',
  clear: 'Borrar',
  limitReached: 'En una hoja caben hasta {{limit}} sitios.',
  selectionRequired: 'Primero elige al menos un sitio.',
  share: 'Compartir',
  print: 'Imprimir',
  printFailed: 'No pudimos imprimir. Intenta compartirla.',
  empty: {
    title: 'No hay sitios para elegir',
    message: 'Primero busca en una zona o guarda algunos sitios.',
  },
  sheet: {
    title: 'Comida gratis cerca de ti',
    subtitle:
      'Datos del {{date}}. Los horarios pueden cambiar; llama antes si puedes.',
    qrCodeCaption: 'Escanea para ver la ruta y el horario actual',
    footer: '¿Necesitas más ayuda? Llama al {{number}}. Es gratis.',
    noStreet: 'Sin calle registrada ({{area}}). En un mapa: {{position}}',
    staleWarningWithoutPhone:
      'Sin verificar en más de un año. Pregunta antes al {{number}}.',
    staleWarning: 'Sin verificar en más de un año. Llama antes.',
  },
};
