export const reminders = {
  turns: 'Turns %{age}',
  errors: {
    noTitle: 'Enter a title.',
    longTitle: 'Keep the title to %{max} characters.',
  },
};
