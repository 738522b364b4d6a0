import { io } from 'socket.io-client';

import {
  planEventNames,
  type JoinResult,
  type PlanEvent,
  type RealtimeConnection,
  type RealtimeOptions,
} from './types';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

export function connectRealtime(options: RealtimeOptions): RealtimeConnection {
  const { apiUrl, token, onConnect, onPlanEvent } = options;
  // Long polling would need sticky sessions across the server's processes.
  const socket = io(apiUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
  socket.on('connect', onConnect);
  for (const name of planEventNames) {
    socket.on(name, (event: PlanEvent) => onPlanEvent(name, event));
  }

  return {
    async joinPlan(planId): Promise<JoinResult | null> {
      // socket.io stops reconnecting once the server has refused or closed the connection.
      if (!socket.active) socket.connect();
      if (!socket.connected) return null;
      return socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck('plan:join', { planId })
        .catch(() => null);
    },
    leavePlan(planId): void {
      if (socket.connected) socket.emit('plan:leave', { planId });
    },
    disconnect(): void {
      socket.disconnect();
    },
  };
}
