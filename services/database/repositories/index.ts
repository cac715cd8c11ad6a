import type { Org, User } from '@waypost/domain/people';
import type { UserPrefs } from '@waypost/domain/preferences';
import type { Sql } from '../sql';
import { appRepository } from './apps';
import { chatRepository, openQuestionRepository } from './chat';
import { formRepository } from './forms';
import { mirrorRepository } from './mirror';
import { noticeRepository } from './notices';
import { outboxRepository } from './outbox';
import { photoRepository } from './photos';
import { reportRunRepository } from './reportRuns';
import { runRepository } from './runs';
import { settingRepository } from './settings';
import { submissionRepository } from './submissions';
import { taskRepository } from './tasks';

export function repositoriesOn(sql: Sql) {
  return {
    orgs: mirrorRepository<Org>(sql, 'orgs'),
    users: mirrorRepository<User>(sql, 'users'),
    apps: appRepository(sql),
    forms: formRepository(sql),
    submissions: submissionRepository(sql),
    photos: photoRepository(sql),
    tasks: taskRepository(sql),
    runs: runRepository(sql),
    notices: noticeRepository(sql),
    reportRuns: reportRunRepository(sql),
    chat: chatRepository(sql),
    openQuestions: openQuestionRepository(sql),
    preferences: mirrorRepository<UserPrefs>(sql, 'preferences'),
    outbox: outboxRepository(sql),
    settings: settingRepository(sql),
  };
}
export type Repositories = ReturnType<typeof repositoriesOn>;
