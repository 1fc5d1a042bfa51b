const iconsByFieldType = {
  text: 'format-text',
  number: 'pound',
  date: 'calendar-blank-outline',
  list: 'format-list-bulleted',
  checkbox: 'checkbox-marked-outline',
  file: 'paperclip',
};

export function getFieldTypeIcon(type) {
  return iconsByFieldType[type];
}
