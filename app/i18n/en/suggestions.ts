export const suggestions = {
  titles: {
    edit: 'Suggest an edit',
    add: 'Add a missing site',
    draft: 'Edit draft',
    confirmation: 'Thank you',
    list: 'My suggestions',
  },
  form: {
    editHint: 'Change only what is wrong.',
    addTitle: 'Know a place with free food?',
    addHint: 'Its name, address and kind are enough.',
    flags: {closed: 'Closed permanently', not_free: 'Not free'},
    note: 'Note (optional)',
    notePlaceholder: 'Anything else we should know?',
    noteHint: 'Leave out your name and number.',
    noteCounter: '{{length}} of {{limit}}',
    submit: 'Send suggestion',
    acknowledge: 'OK',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'They haven’t been sent or saved.',
    confirm: 'Discard changes',
    cancel: 'Keep editing',
  },
  notices: {
    sent: {
      title: 'Suggestion sent',
      message:
        'Our team will check it. You’re helping the next person find food.',
    },
    queued: {
      title: 'Saved to send later',
      message:
        'We can’t connect right now. We’ll send your draft when the connection is back.',
    },
    empty: {
      title: 'Nothing to send yet',
      message:
        'Change a detail, mark the site as closed or not free, or write a note.',
    },
    invalid: {
      title: 'Something needs fixing',
      message: 'Your draft is saved. Check its details, then send it again.',
    },
    rateLimited: {
      title: 'That’s the limit for today',
      message:
        'You can send 10 suggestions a day. This one is saved as a draft, so please try tomorrow.',
    },
    limitExpired: {
      title: 'Ready to send',
      message: 'The daily limit has reset.',
    },
    storage: {
      title: 'Not saved or sent',
      message:
        'This device couldn’t save your suggestion. Free up some space and try again.',
    },
    refreshFailed: {
      title: 'We couldn’t check for updates',
      message: 'Some of these may have been reviewed.',
    },
    alreadyReviewed: {
      title: 'Too late to withdraw',
      message: 'Our team had already reviewed this suggestion.',
    },
    withdrawalFailed: {
      title: 'We couldn’t withdraw it',
      message: 'Check your connection and try again.',
    },
  },
  missing: {
    title: 'This draft isn’t here anymore',
    message: 'It was already sent or deleted.',
  },
  openList: 'See my suggestions',
  list: {
    unsent: 'Not sent yet',
    sent: 'Sent',
    send: 'Send',
    edit: 'Edit',
    delete: 'Delete',
    emptyTitle: 'No suggestions yet',
    emptyMessage:
      'See something wrong? Open the site and choose “Suggest an Edit”.',
    offlineMessage:
      'We’ll send drafts and check for updates when you’re back online.',
  },
  states: {
    draft: 'Draft',
    sending: 'Sending…',
    pending: 'In review',
    accepted: 'Accepted',
    rejected: 'Not accepted',
    withdrawn: 'Withdrawn',
  },
  events: {
    today: 'today',
    onDate: '{{date}}',
    draft: 'Saved {{when}}',
    pending: 'Sent {{when}}',
    accepted: 'Thank you. The listing was updated {{when}}.',
    rejected: 'Reviewed {{when}}',
    withdrawn: 'You withdrew it {{when}}',
  },
  summary: {
    closed: 'Marked as closed permanently',
    not_free: 'Marked as not free',
    newResource: 'New site: {{address}}',
    added: '{{field}}: added {{value}}',
    removed: '{{field}}: removed {{value}}',
  },
  delete: {
    title: 'Delete this draft?',
    message: 'You can’t undo this.',
    confirm: 'Delete draft',
  },
  withdraw: {
    action: 'Withdraw',
    title: 'Withdraw this suggestion?',
    message: 'Our team won’t review it. You can’t undo this.',
    confirm: 'Withdraw suggestion',
    cancel: 'Keep it',
  },
};
