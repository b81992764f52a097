/** The watch's side of docs/sync.md. */
export function createSimulatedWatch({ watchInbox, healthStore }) {
  const filesById = new Map();
  const acknowledgedIds = new Set();
  const lateSavedIds = new Set();
  let installationId = null;

  function sendFile(file) {
    watchInbox.deliverFile(JSON.stringify(file));
  }

  function listUnacknowledgedFiles() {
    return [...filesById.values()].filter(({ session }) => !acknowledgedIds.has(session.id));
  }

  function saveToHealth(file) {
    healthStore.addSessionFile(JSON.stringify(file));
    filesById.set(file.session.id, { ...file, session: { ...file.session, isSavedToHealth: true } });
  }

  return {
    /** The sessions whose workout reached Health late, possibly during the phone's own save. */
    lateSavedIds,
    sendFile,
    finishWorkout(file) {
      filesById.set(file.session.id, file);
      if (file.session.isSavedToHealth) saveToHealth(file);
    },
    saveLate(file) {
      lateSavedIds.add(file.session.id);
      healthStore.addSessionFile(JSON.stringify(file));
    },
    resendFiles: () => listUnacknowledgedFiles().forEach(sendFile),
    retryHealthSaves() {
      for (const file of listUnacknowledgedFiles().filter(({ session }) => !session.isSavedToHealth)) {
        lateSavedIds.add(file.session.id);
        saveToHealth(file);
      }
    },
    receiveUpdates() {
      for (const { type, sessionId } of watchInbox.sentMessages.splice(0).map((json) => JSON.parse(json))) {
        acknowledgedIds.add(sessionId);
        if (type !== 'deletion') continue;
        filesById.delete(sessionId);
        healthStore.removeWorkout(sessionId);
      }
      for (const context of watchInbox.sentContexts.splice(0).map((json) => JSON.parse(json))) {
        if (context.installationId !== installationId) acknowledgedIds.clear();
        installationId = context.installationId;
      }
    },
  };
}
