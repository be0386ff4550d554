// Metro and Expo CLI call Promise.withResolvers, which Node 20 lacks. Without it, every reload of the app fails.
Promise.withResolvers ??= () => {
  const resolvers = {}
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }))
  return resolvers
}
