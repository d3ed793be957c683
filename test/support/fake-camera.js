import { useEffect } from 'react';

/** A camera port whose `viewfinder` holds the mounted Viewfinder's props, or null. */
export function createFakeCamera() {
  const camera = {
    permission: 'granted',
    /** What the user answers to the system prompt. */
    promptAnswer: 'granted',
    viewfinder: null,
    mountCount: 0,
    getPermission: () => camera.permission,
    async requestPermission() {
      camera.permission = camera.promptAnswer;
      return camera.permission;
    },
    openSystemSettings: jest.fn(),
    Viewfinder,
  };

  function Viewfinder(props) {
    useEffect(() => {
      camera.mountCount += 1;
    }, []);
    useEffect(() => {
      camera.viewfinder = props;
      return () => {
        camera.viewfinder = null;
      };
    }, [props]);
    return null;
  }

  return camera;
}
