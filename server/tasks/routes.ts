import { newTaskSchema, taskEditSchema, taskSchema } from '@waypost/domain/tasks';
import { uuidParams, type Routes } from '../http/routes';
import { createTask, editTask } from './tasks';

export const taskRoutes: Routes = async (app, { db }) => {
  app.post(
    '/tasks',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Assign a task. Safe to send again.',
        body: newTaskSchema,
        response: { 200: taskSchema },
      },
    },
    ({ caller, body }) => createTask(db, caller, body),
  );

  app.patch(
    '/tasks/:id',
    {
      schema: {
        summary: 'Edit a task. For each field, the last write wins.',
        params: uuidParams,
        body: taskEditSchema,
        response: { 200: taskSchema },
      },
    },
    ({ caller, params, body }) => editTask(db, caller, params.id, body),
  );
};
