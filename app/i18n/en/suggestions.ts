export const suggestions = {
  titles: {
    edit: 'Suggest an edit',
    add: 'Add a missing site',
    draft: 'Edit draft',
    confirmation: 'Thank you',
    list: 'My suggestions',
  },
};
