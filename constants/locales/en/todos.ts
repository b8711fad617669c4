export const todos = {
  errors: {
    noName: 'Enter a name.',
    longName: 'Keep the name to %{max} characters.',
  },
};
