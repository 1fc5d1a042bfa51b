import { accentColors } from '@fieldstone/domain';

const [blue, , , , violet, slate] = accentColors;

export const roleDetails = {
  owner: {
    label: 'Owner',
    phrase: 'an owner',
    icon: 'shield-crown-outline',
    color: violet,
    description: 'Edits rows, designs tables and decides who has access.',
  },
  editor: {
    label: 'Editor',
    phrase: 'an editor',
    icon: 'pencil-outline',
    color: blue,
    description: 'Adds, edits and deletes rows.',
  },
  viewer: {
    label: 'Viewer',
    phrase: 'a viewer',
    icon: 'eye-outline',
    color: slate,
    description: 'Reads tables, chats and comments, but can’t edit rows.',
  },
};
