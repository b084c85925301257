/**
 * Makes Metro resolve jschardet by its `browser` export on every platform. That build is plain JavaScript,
 * while the default one imports node:zlib, which phones lack.
 */
module.exports = function withPortableJschardet(metroConfig) {
  const resolveRequest = (context, moduleName, platform) =>
    context.resolveRequest(
      moduleName === 'jschardet' ? { ...context, unstable_conditionNames: ['browser'] } : context,
      moduleName,
      platform,
    );
  return { ...metroConfig, resolver: { ...metroConfig.resolver, resolveRequest } };
};
