/** The reasons that iOS shows in its permission dialogs, by Info.plist key. */
export const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Take a photo for a story or a portrait.',
    NSContactsUsageDescription:
      'Pick people and their birthdays from your contacts. Only those you pick are saved.',
    NSPhotoLibraryUsageDescription:
      'Add photos to stories and portraits. Only your circle sees them.',
  },
  ru: {
    NSCameraUsageDescription: 'Чтобы сделать снимок для истории или портрета.',
    NSContactsUsageDescription:
      'Чтобы выбрать людей и их дни рождения из контактов. Сохранятся только те, кого вы отметите.',
    NSPhotoLibraryUsageDescription:
      'Чтобы добавлять фотографии к историям и портретам. Их увидит только ваш круг.',
  },
};
