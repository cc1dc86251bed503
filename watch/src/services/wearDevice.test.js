import { createWearDeviceModule } from '../../../test/native/nativeModules'
import { createDeviceServices } from './wearDevice'

let nativeModule
let services
let listener

beforeEach(() => {
  nativeModule = createWearDeviceModule()
  services = createDeviceServices(nativeModule)
  listener = jest.fn()
})

test('identifies the boot by its count', () => {
  expect(services.clock.getBootId()).toBe('12')
})

test('reads the monotonic clock at each call', () => {
  nativeModule.getMonotonicMs.mockReturnValueOnce(1000).mockReturnValueOnce(2000)
  expect([services.clock.getMonotonicMs(), services.clock.getMonotonicMs()]).toEqual([1000, 2000])
})

test('reports a clockwise turn, which has a negative axis value, as up', () => {
  services.crown.onRotate(listener)
  nativeModule.emit('onRotate', { axisScroll: -0.25 })
  expect(listener).toHaveBeenCalledWith(0.25)
})

test('reports no rotation after unsubscribing', () => {
  services.crown.onRotate(listener)()
  nativeModule.emit('onRotate', { axisScroll: 1 })
  expect(listener).not.toHaveBeenCalled()
})

test('reports the new ambient state', () => {
  services.ambient.onChange(listener)
  nativeModule.emit('onAmbientChange', { isAmbient: true })
  expect(listener).toHaveBeenCalledWith(true)
})

test('reports a redraw', () => {
  services.ambient.onRedraw(listener)
  nativeModule.emit('onRedraw')
  expect(listener).toHaveBeenCalledTimes(1)
})
