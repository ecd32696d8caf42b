import type {Translations} from '../en';

export const suggestions: Translations['suggestions'] = {
  titles: {
    edit: 'Sugerir un cambio',
    add: 'Agregar un sitio',
    draft: 'Editar borrador',
    confirmation: 'Gracias',
    list: 'Mis sugerencias',
  },
  form: {
    editHint: 'Cambia solo lo que esté mal.',
    addTitle: '¿Conoces un lugar con comida gratis?',
    addHint: 'Basta con el nombre, la dirección y el tipo.',
    flags: {closed: 'Cerró para siempre', not_free: 'No es gratis'},
    note: 'Nota (opcional)',
    notePlaceholder: '¿Algo más que debamos saber?',
    noteHint: 'No incluyas tu nombre ni tu teléfono.',
    noteCounter: '{{length}} de {{limit}}',
    submit: 'Enviar sugerencia',
    acknowledge: 'Entendido',
  },
  discard: {
    title: '¿Descartar tus cambios?',
    message: 'No se han enviado ni guardado.',
    confirm: 'Descartar cambios',
    cancel: 'Seguir editando',
  },
  notices: {
    sent: {
      title: 'Sugerencia enviada',
      message:
        'Nuestro equipo la va a revisar. Así ayudas a que otros encuentren comida.',
    },
    queued: {
      title: 'Guardada para enviar después',
      message:
        'No podemos conectarnos ahora. Enviaremos tu borrador cuando vuelva la conexión.',
    },
    empty: {
      title: 'Aún no hay nada que enviar',
      message:
        'Cambia un dato, indica que el sitio cerró o no es gratis, o escribe una nota.',
    },
    invalid: {
      title: 'Hay algo que corregir',
      message:
        'Tu borrador está guardado. Revisa los datos y envíalo de nuevo.',
    },
    rateLimited: {
      title: 'Llegaste al límite de hoy',
      message:
        'Puedes enviar 10 sugerencias al día. Esta quedó como borrador; intenta mañana.',
    },
    limitExpired: {
      title: 'Ya la puedes enviar',
      message: 'El límite diario se reinició.',
    },
    storage: {
      title: 'No se guardó ni se envió',
      message:
        'Este dispositivo no pudo guardar tu sugerencia. Libera espacio e intenta de nuevo.',
    },
    refreshFailed: {
      title: 'No pudimos buscar novedades',
      message: 'Puede que ya hayamos revisado algunas.',
    },
    alreadyReviewed: {
      title: 'Ya no se puede retirar',
      message: 'Nuestro equipo ya había revisado esta sugerencia.',
    },
    withdrawalFailed: {
      title: 'No pudimos retirarla',
      message: 'Revisa tu conexión e intenta de nuevo.',
    },
  },
  missing: {
    title: 'Este borrador ya no está',
    message: 'Ya se envió o se eliminó.',
  },
  openList: 'Ver mis sugerencias',
  list: {
    unsent: 'Sin enviar',
    sent: 'Enviadas',
    send: 'Enviar',
    edit: 'Editar',
    delete: 'Eliminar',
    emptyTitle: 'Aún no tienes sugerencias',
    emptyMessage: '¿Viste un error? Abre el sitio y elige “Sugerir un cambio”.',
    offlineMessage:
      'Enviaremos tus borradores y buscaremos novedades cuando vuelva la conexión.',
  },
  states: {
    draft: 'Borrador',
    sending: 'Enviando…',
    pending: 'En revisión',
    accepted: 'Aceptada',
    rejected: 'No aceptada',
    withdrawn: 'Retirada',
  },
  events: {
    today: 'hoy',
    onDate: 'el {{date}}',
    draft: 'Guardada {{when}}',
    pending: 'Enviada {{when}}',
    accepted: 'Gracias. Actualizamos la información {{when}}.',
    rejected: 'Revisada {{when}}',
    withdrawn: 'La retiraste {{when}}',
  },
  summary: {
    closed: 'Indicaste que cerró para siempre',
    not_free: 'Indicaste que no es gratis',
    newResource: 'Sitio nuevo: {{address}}',
    added: '{{field}}: agregaste {{value}}',
    removed: '{{field}}: quitaste {{value}}',
  },
  delete: {
    title: '¿Eliminar este borrador?',
    message: 'No se puede deshacer.',
    confirm: 'Eliminar borrador',
  },
  withdraw: {
    action: 'Retirar',
    title: '¿Retirar esta sugerencia?',
    message: 'Nuestro equipo no la revisará. No se puede deshacer.',
    confirm: 'Retirar sugerencia',
    cancel: 'Conservarla',
  },
};
