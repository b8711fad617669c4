export { ListsScreen as default } from '@/components/todos/ListsScreen';
