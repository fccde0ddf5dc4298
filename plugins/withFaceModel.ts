import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const TASK = `
// The face model is not in the repository, and the JavaScript cannot be bundled without it.
def buildFaceModel = tasks.register('buildFaceModel', Exec) {
    def npm = System.getProperty('os.name').startsWith('Windows') ? 'npm.cmd' : 'npm'
    workingDir = rootDir.parentFile
    commandLine(npm, 'run', 'face-model')
}
tasks.matching { it.name ==~ /createBundle.+JsAndAssets/ }.configureEach {
    dependsOn(buildFaceModel)
}
`;

export function addFaceModelTask(gradle: string): string {
  return gradle.includes("'buildFaceModel'") ? gradle : gradle + TASK;
}

const withFaceModel: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = addFaceModelTask(mod.modResults.contents);
    return mod;
  });

export default withFaceModel;
