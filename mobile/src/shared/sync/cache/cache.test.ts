import { MAX_OWNED_PLANS } from '@/shared/api/limits';
import { startDataLayer } from '@test/dataLayer';
import { network, server } from '@test/environment';
import { createNewItem, jun, mina, places, videos } from '@test/fixtures';
import { seedPlan } from '@test/seed';

const { dongmunMarket: market, hamdeokBeach: beach } = places;

function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

describe('synchronizing plans', () => {
  it('downloads only those with a new revision', async () => {
    seedPlan();
    const { id: planId } = seedPlan({ members: [jun] });
    const { engine } = await startDataLayer();
    server.plans.applyWrite(jun, { type: 'addItems', planId, items: [createNewItem(beach)] });
    network.requests.length = 0;

    await engine.synchronize();

    expect(network.getRequests('GET /plans/')).toEqual([`GET /plans/${planId}`]);
  });

  it('reads every page of the list', async () => {
    Array.from({ length: MAX_OWNED_PLANS }, () => seedPlan());
    server.plans.joinPlan(mina, seedPlan({ owner: jun }).inviteCode);

    const { engine } = await startDataLayer();

    expect(engine.views.getPlans()).toHaveLength(MAX_OWNED_PLANS + 1);
  });

  it('drops a plan that its owner has deleted', async () => {
    const plan = seedPlan({ owner: jun, members: [mina] });
    const { engine } = await startDataLayer();
    server.plans.deletePlan(jun, plan.id);

    await engine.synchronize();

    expect(engine.views.getPlans()).toEqual([]);
  });

  it('keeps an unchanged plan on a 304', async () => {
    const plan = seedPlan({ items: [beach] });
    const { engine } = await startDataLayer();
    let status;
    network.interceptRequests('GET /plans/', async (forward) => {
      const response = await forward();
      status = response.status;
      return response;
    });

    await engine.plans.refreshPlan(plan.id);

    expect(status).toBe(304);
    expect(engine.plans.getPlan(plan.id)).toEqual(plan);
  });
});

describe('a late reply', () => {
  it('does not replace a higher revision', async () => {
    const { id: planId } = seedPlan();
    const { engine } = await startDataLayer();
    const endStall = network.stallReplies('GET /plans/');
    const refresh = engine.plans.refreshPlan(planId);
    await flushMicrotasks();

    engine.enqueueWrite({ type: 'updatePlan', planId, changes: { title: 'Renamed' } });
    await engine.queue.flushWrites();
    endStall();
    await refresh;

    expect(engine.plans.getPlan(planId)?.title).toBe('Renamed');
  });

  it('does not drop a plan that was created after the list was read', async () => {
    const { engine } = await startDataLayer();
    const endStall = network.stallReplies(/^GET \/plans$/);
    const synchronization = engine.synchronize();
    await flushMicrotasks();

    engine.enqueueWrite({
      type: 'createPlan',
      planId: 'new',
      title: 'Busan',
      startDate: null,
      endDate: null,
      inviteCode: 'ABCDEFGHJK',
    });
    await engine.queue.flushWrites();
    endStall();
    await synchronization;

    expect(engine.views.getPlans()).toMatchObject([{ title: 'Busan' }]);
  });

  it.each(['GET', 'PATCH'])(
    'to a %s does not restore a plan that the user has left',
    async (method) => {
      const { id: planId } = seedPlan();
      const { engine } = await startDataLayer();
      const endStall = network.stallReplies(method);
      void engine.plans.refreshPlan(planId);
      engine.enqueueWrite({ type: 'updatePlan', planId, changes: { dayCount: 2 } });
      await flushMicrotasks();

      engine.forgetPlan(planId);
      endStall();
      await flushMicrotasks();

      expect(engine.views.getPlans()).toEqual([]);
    },
  );

  it('does not drop a bookmark that was added after the list was read', async () => {
    const video = videos.busanOnFoot;
    const { engine } = await startDataLayer();
    const endStall = network.stallReplies('GET /bookmarks');
    const synchronization = engine.synchronize();
    await flushMicrotasks();

    engine.enqueueWrite({
      type: 'addBookmark',
      targetType: 'video',
      targetId: video.id,
      video,
      article: null,
    });
    await engine.queue.flushWrites();
    endStall();
    await synchronization;

    expect(engine.bookmarks.getBookmarks()).toMatchObject([{ targetId: video.id }]);
  });
});

describe('the view of a plan', () => {
  it('keeps a pending write through a refetch', async () => {
    const { id: planId } = seedPlan({ members: [jun] });
    const { engine } = await startDataLayer();
    network.failRequests('POST', 'unavailable');
    engine.enqueueWrite({ type: 'addItems', planId, items: [createNewItem(beach)] });
    server.plans.applyWrite(jun, { type: 'addItems', planId, items: [createNewItem(market)] });

    await engine.plans.refreshPlan(planId);

    expect(engine.views.getView(planId).plan?.items).toMatchObject([
      { placeId: market.id },
      { placeId: beach.id },
    ]);
  });

  it('keeps the identity of an item while another is edited and acknowledged', async () => {
    const { id: planId } = seedPlan({ items: [market, beach] });
    const { engine } = await startDataLayer();
    const item = engine.views.getView(planId).plan!.items[0];

    engine.enqueueWrite({
      type: 'updateItem',
      planId,
      placeId: beach.id,
      changes: { visited: true },
    });
    await engine.queue.flushWrites();

    expect(engine.views.getView(planId).plan!.items[0]).toBe(item);
  });
});
