const iconsByFieldType = {
  text: 'format-text',
  number: 'pound',
  date: 'calendar-blank-outline',
  list: 'format-list-bulleted',
  checkbox: 'checkbox-marked-outline',
};

export function getFieldTypeIcon(type) {
  return iconsByFieldType[type];
}
