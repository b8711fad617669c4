export const posts = {
  note: {
    title: 'Post idea: %{name}',
    body: 'Today’s best pick. The picture is ready to share.',
  },
};
