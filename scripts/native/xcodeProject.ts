import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PBXBuildFile, PBXFileReference, XcodeProject } from '@bacons/xcode';
import fontkit from '@pdf-lib/fontkit';
import plist from 'plist';
import * as v from 'valibot';
import {
  FONTS_DIRECTORY,
  PAGES_DIRECTORY,
  findCaptures,
  listFiles,
  readText,
} from './projectFiles';

const infoPlistSchema = v.object({ UIAppFonts: v.array(v.string()) });

function findReferenceProblems(rootDirectory: string): string[] {
  const iosDirectory = path.join(rootDirectory, 'ios');
  const project = XcodeProject.open(path.join(iosDirectory, 'Trunkline.xcodeproj/project.pbxproj'));
  const objects = [...project.values()];
  // Other source trees hold SDK files and build products; `pod install` creates Pods/.
  const referencedFiles = objects
    .filter(object => PBXFileReference.is(object))
    .filter(reference => reference.props.sourceTree === '<group>')
    .map(reference => reference.getRealPath())
    .filter(file => !file.startsWith(path.join(iosDirectory, 'Pods')));
  const builtFiles = objects
    .filter(object => PBXBuildFile.is(object))
    .filter(buildFile => buildFile.getReferrers().length > 0)
    .map(buildFile => buildFile.props.fileRef)
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => reference.getRealPath());
  const requiredFiles = [
    ...listFiles(path.join(iosDirectory, 'Trunkline'), /\.(swift|mm|storyboard|xcprivacy)$/),
    ...listFiles(path.join(rootDirectory, FONTS_DIRECTORY), /\.ttf$/),
    path.join(rootDirectory, PAGES_DIRECTORY),
  ];
  return [
    ...referencedFiles
      .filter(file => !existsSync(file))
      .map(file => `The Xcode project names a missing file: ${path.relative(rootDirectory, file)}`),
    ...requiredFiles
      .filter(file => !builtFiles.includes(file))
      .map(file => `No Xcode build phase includes ${path.relative(rootDirectory, file)}`),
  ];
}

function findAssetCatalogProblems(rootDirectory: string): string[] {
  const catalogDirectory = path.join(rootDirectory, 'ios/Trunkline/Images.xcassets');
  return listFiles(catalogDirectory, /Contents\.json$/).flatMap(manifest =>
    findCaptures(readText(manifest), /"filename"\s*:\s*"(.+?)"/g)
      .filter(fileName => !existsSync(path.join(path.dirname(manifest), fileName)))
      .map(fileName => `The asset catalog names a missing file: ${fileName}`),
  );
}

function findFontProblems(rootDirectory: string): string[] {
  const infoPlist = plist.parse(readText(rootDirectory, 'ios/Trunkline/Info.plist'));
  const { UIAppFonts } = v.parse(infoPlistSchema, infoPlist);
  const problems: string[] = [];
  for (const file of listFiles(path.join(rootDirectory, FONTS_DIRECTORY), /\.ttf$/)) {
    const { base, name } = path.parse(file);
    if (!UIAppFonts.includes(base)) problems.push(`UIAppFonts in Info.plist lacks ${base}`);
    // Android finds a font by its file name and iOS by its PostScript name.
    const { postscriptName } = fontkit.create(readFileSync(file));
    if (postscriptName !== name) problems.push(`${base} has the PostScript name ${postscriptName}`);
  }
  return problems;
}

export function findXcodeProblems(rootDirectory: string): string[] {
  return [
    ...findReferenceProblems(rootDirectory),
    ...findAssetCatalogProblems(rootDirectory),
    ...findFontProblems(rootDirectory),
  ];
}
