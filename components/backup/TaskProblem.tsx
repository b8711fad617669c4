import { Notice } from '@/components/ui/Notice';
import type { Task } from '@/hooks/useTask';

export function TaskProblem({ task: { problem } }: { task: Task }) {
  return problem ? <Notice tint="danger" icon="error-outline" text={problem} /> : null;
}
