import { exportBundles } from './bundles';

for (const { platform, bytecodeMb, assetsMb, strays } of exportBundles()) {
  console.log(
    `${platform}: ${bytecodeMb.toFixed(2)} MB of bytecode, ${assetsMb.toFixed(2)} MB of assets`,
  );
  if (strays.length > 0) {
    throw new Error(`The ${platform} bundle holds files that must not ship: ${strays.join(', ')}`);
  }
}
