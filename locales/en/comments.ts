export const comments = {
  title: 'Comments',
  empty: 'No comments yet. Be the first to say something.',
  add: 'Add a comment',
  as: 'Commenting as {{name}}',
  byAuthor: 'Comment by {{name}}',
  delete: 'Delete comment',
  deleteTitle: 'Delete this comment?',
} as const;
