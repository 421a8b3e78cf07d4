import type {
  Account,
  Authentication,
  ClassList,
  ClassSnapshot,
  Credentials,
  MarkUpload,
  MergedRegister,
  Register,
  SessionList,
  SnapshotLearner,
} from '../../src/services/generated';
import { createRefusal, type FakeRequest, FakeServer } from './FakeServer';
import {
  type FakeUser,
  learners,
  quranClass,
  sessions,
  users,
} from './seedData';

export const SAVE_MARKS_ROUTE = 'PUT /classes/*/sessions/*/marks';
export const GET_REGISTER_ROUTE = 'GET /classes/*/sessions/*';

/** A `FakeServer` with the seeded users and one class. A user's token is their id. */
export class SeededServer extends FakeServer {
  users: FakeUser[] = Object.values(users);
  learners: SnapshotLearner[] = [...learners];

  constructor() {
    super();
    this.addAccountHandlers();
    this.addClassHandlers();
  }

  /** Answers an upload with a register that holds exactly the uploaded marks. */
  readonly echoMarks = ({ body }: FakeRequest<MarkUpload>): MergedRegister => ({
    registerTakenAt: this.getTimestamp(),
    takenBy: users.teacher.displayName,
    entries: this.learners.map(learner => ({
      ...learner,
      status: null,
      clientUpdatedAt: null,
      ...body.marks.find(mark => mark.learnerId === learner.learnerId),
    })),
    skippedLearnerIds: [],
    supersededLearnerIds: [],
    readAt: this.getTimestamp(),
  });

  private addAccountHandlers(): void {
    this.setHandler<Authentication, Credentials>(
      'POST /auth/login',
      ({ body }) => {
        const user = this.users.findLast(({ email }) => email === body.email);
        return user
          ? {
              token: user.id,
              account: { ...user, readAt: this.getTimestamp() },
            }
          : createRefusal(401, 'invalid_credentials');
      },
    );
    this.setHandler('POST /auth/logout', () => undefined);
    this.setHandler<Account>('GET /me', ({ token }) => {
      const user = this.users.findLast(({ id }) => id === token);
      return user
        ? { ...user, readAt: this.getTimestamp() }
        : createRefusal(401, 'unauthenticated');
    });
  }

  private addClassHandlers(): void {
    this.setHandler<ClassList>('GET /classes', () => ({
      items: [quranClass],
      readAt: this.getTimestamp(),
    }));
    this.setHandler<SessionList>('GET /sessions', () => ({
      items: sessions,
      readAt: this.getTimestamp(),
    }));
    this.setHandler<ClassSnapshot>('GET /classes/*/snapshot', () => ({
      fromDate: '2026-12-10',
      learners: this.learners,
      enrolments: this.learners.map(({ learnerId }) => ({
        learnerId,
        startsOn: '2026-09-01',
      })),
      reports: [],
      registers: [],
      readAt: this.getTimestamp(),
    }));
    this.setHandler<Register>(GET_REGISTER_ROUTE, () => ({
      registerTakenAt: null,
      takenBy: null,
      entries: this.learners.map(learner => ({
        ...learner,
        status: 'present',
        clientUpdatedAt: null,
      })),
      readAt: this.getTimestamp(),
    }));
    this.setHandler(SAVE_MARKS_ROUTE, this.echoMarks);
  }
}
